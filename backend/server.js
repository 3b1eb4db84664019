import dotenv from "dotenv";
import { serve } from "./serve.js";
import { readSettings } from "./settings.js";

dotenv.config({ quiet: true });
await serve(readSettings(process.env));
