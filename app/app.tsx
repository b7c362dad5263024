import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { IBMPlexMono_500Medium } from "@expo-google-fonts/ibm-plex-mono/500Medium";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Newsreader_500Medium } from "@expo-google-fonts/newsreader/500Medium";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ServicesContext, type Services } from "@/core/services/services";
import { WalletStoreContext } from "@/core/store/hooks";

import { RecoveryRoot } from "./recovery-root";
import { useStartup } from "./use-startup";
import { WalletRoot } from "./wallet-root";

void preventAutoHideAsync();

const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  IBMPlexMono_500Medium,
  Newsreader_500Medium,
  ...MaterialCommunityIcons.font,
};

export function App({ services }: { readonly services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { storeResult, ...recoveryActions } = useStartup(services);
  const isReady = storeResult !== undefined && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          {storeResult.ok ? (
            <WalletStoreContext value={storeResult.value}>
              <WalletRoot />
            </WalletStoreContext>
          ) : (
            <RecoveryRoot error={storeResult.error} {...recoveryActions} />
          )}
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
