import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { startCrashReports } from '@/platform/crashReports';
import { registerFonts } from '@/theme/fonts';
import { App } from './App';
import './global.css';
import './src/navigation/coveredScreens.css';

startCrashReports();
registerFonts();
registerRootComponent(App);
