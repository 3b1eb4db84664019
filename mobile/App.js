import { SafeAreaProvider } from "react-native-safe-area-context";
import { startApp } from "./src/actions/start";
import { CrashBoundary, ErrorNotice, Spinner } from "./src/components/Common";
import { FilesToSave } from "./src/components/Device/FilesToSave";
import { ThemeProvider } from "./src/context/theme";
import { useIsSlow } from "./src/hooks/useIsSlow";
import { useLoad } from "./src/hooks/useLoad";
import { AppNavigator } from "./src/navigation/AppNavigator";

const SPINNER_AFTER_MS = 1000;

// The notice on screen is for the user; the log keeps the cause.
const startOrLog = () =>
  startApp().catch((error) => {
    console.error(error);
    throw error;
  });

function Startup() {
  const { loaded, loading, error, retry } = useLoad(startOrLog);
  const isSlow = useIsSlow(loading, SPINNER_AFTER_MS);
  if (error) return <ErrorNotice error={error} onRetry={retry} />;
  return loaded ? <AppNavigator /> : isSlow && <Spinner />;
}

export default function App() {
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <CrashBoundary>
          <Startup />
          <FilesToSave />
        </CrashBoundary>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
