import { useFonts } from "expo-font";
import { SafeAreaProvider } from "react-native-safe-area-context";
import "./src/i18n";
import { startApp } from "./src/actions/start";
import { CrashBoundary, LoadState } from "./src/components/Common";
import { FilesToSave } from "./src/components/Device/FilesToSave";
import { ThemeProvider } from "./src/context/theme";
import { useLoad } from "./src/hooks/useLoad";
import { AppNavigator } from "./src/navigation/AppNavigator";
import { fontFiles } from "./src/styles/fonts";

// The notice on screen is for the user; the log keeps the cause.
const startOrLog = () =>
  startApp().catch((error) => {
    console.error(error);
    throw error;
  });

function Startup() {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const start = useLoad(startOrLog);
  if (!fontsLoaded && !fontError) return null;
  return <LoadState load={start}>{() => <AppNavigator />}</LoadState>;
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
