import { SafeAreaProvider } from "react-native-safe-area-context";
import { startApp } from "./src/actions/start";
import { CrashBoundary, ErrorNotice } from "./src/components/Common";
import { FilesToSave } from "./src/components/Device/FilesToSave";
import { ThemeProvider } from "./src/context/theme";
import { useLoad } from "./src/hooks/useLoad";
import { AppNavigator } from "./src/navigation/AppNavigator";

// The notice on screen is for the user; the log keeps the cause.
const startOrLog = () =>
  startApp().catch((error) => {
    console.error(error);
    throw error;
  });

function Startup() {
  const { loaded, error, retry } = useLoad(startOrLog);
  if (error) return <ErrorNotice error={error} onRetry={retry} />;
  return loaded && <AppNavigator />;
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
