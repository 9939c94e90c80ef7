import Ionicons from '@expo/vector-icons/Ionicons';
import { NunitoSans_400Regular } from '@expo-google-fonts/nunito-sans/400Regular';
import { NunitoSans_600SemiBold } from '@expo-google-fonts/nunito-sans/600SemiBold';
import { NunitoSans_700Bold } from '@expo-google-fonts/nunito-sans/700Bold';
import { NunitoSans_800ExtraBold } from '@expo-google-fonts/nunito-sans/800ExtraBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import { selectLaunchStatus } from '@/store/slices/deviceSlice';
import { restoreState } from '@/store/thunks/storage';

import { FatalErrorScreen } from './FatalErrorScreen';
import { RootStack } from './RootStack';

const fonts = {
  NunitoSans_400Regular,
  NunitoSans_600SemiBold,
  NunitoSans_700Bold,
  NunitoSans_800ExtraBold,
  ...Ionicons.font,
};

/** Holds the splash screen until the fonts and the saved state are loaded. */
export function AppShell() {
  const dispatch = useStoreDispatch();
  const launchStatus = useStoreSelector(selectLaunchStatus);
  const [areFontsLoaded, fontError] = useFonts(fonts);
  const isLoading = launchStatus === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    void dispatch(restoreState());
  }, [dispatch]);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (launchStatus === 'failed') return <FatalErrorScreen retry={() => dispatch(restoreState())} />;
  return <RootStack />;
}
