import { v7 as uuid } from "uuid";
import * as v from "valibot";
import { invalidField } from "#domain/errors.js";
import { parse } from "#domain/parse.js";
import { idSchema } from "#domain/text.js";
import { isApp } from "../middleware/protocol.js";
import { cursorAt } from "../services/changes/cursor.js";
import { addPhoto, readPhoto } from "../services/photos/photos.js";
import { withdrawPhoto } from "../services/photos/withdrawal.js";
import { answering } from "./answering.js";

const uploadSchema = v.object({
  id: v.optional(idSchema, () => uuid()),
  itemId: v.optional(idSchema),
  transactionId: v.optional(idSchema),
  componentId: v.optional(idSchema),
  withdrawalKey: v.optional(idSchema),
});
const withdrawalSchema = v.object({ id: idSchema, withdrawalKey: idSchema });

const sizeQuery = v.object({ size: v.optional(v.picklist(["full", "thumb"], "Give full or thumb."), "full") });

export async function upload(req, res) {
  const fields = parse(uploadSchema, req.body);
  if (!req.file) throw invalidField("file", "Send the photo as the file of a multipart form.");
  if (!fields.itemId && !fields.transactionId) throw invalidField("itemId", "Give an itemId or a transactionId.");
  if (fields.componentId && fields.transactionId) throw invalidField("componentId", "Give this or a transactionId.");
  const { services } = req.app.locals;
  const photo = await addPhoto(services, res.locals.member, fields, req.file.buffer);
  const commit = isApp(req) ? await cursorAt(services.db, photo.orgId, { ...photo, epoch: services.epoch }) : undefined;
  res.status(201).json({ ...photo, commit });
}

export async function download(req, res) {
  const wanted = { id: req.params.id.toLowerCase(), ...parse(sizeQuery, req.query) };
  const bytes = await readPhoto(req.app.locals.services, res.locals.member, wanted);
  res.type("image/jpeg").send(bytes);
}

export const withdraw = answering(204, ({ services, member, params, body }) =>
  withdrawPhoto(services, member, parse(withdrawalSchema, { ...body, id: params.id })),
);
