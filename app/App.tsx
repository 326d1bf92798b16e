import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { QuestionDialog } from '@/components/QuestionDialog';
import { Toasts } from '@/components/Toasts';
import { reportCrash } from '@/device/crashReports';
import { Crashed } from '@/pages/Crashed';
import { Router } from '@/router';
import { startApp } from '@/stores/lifecycle';
import { paperTheme } from '@/style/theme';

export default function App() {
  useEffect(startApp, []);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle="dark-content" />
        <PaperProvider theme={paperTheme}>
          <ErrorBoundary FallbackComponent={Crashed} onError={reportCrash}>
            <Router />
          </ErrorBoundary>
          <QuestionDialog />
        </PaperProvider>
        <Toasts />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
