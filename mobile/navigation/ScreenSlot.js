/** What a stack puts round each screen. A phone's stack hides the covered ones by itself. */
export {CrashGuard as ScreenSlot} from '../components/CrashGuard';
