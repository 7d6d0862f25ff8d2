export { screen } from '@testing-library/react-native';
export { days, hours } from '@/core/testing/plans';
export { launch, newAccount, onServer, openPlan, overrule, quit, signIn } from './app';
export {
  chooseAction,
  enter,
  field,
  find,
  group,
  longPress,
  press,
  row,
  rowIds,
  scrollList,
  textOf,
  toast,
  type,
  typeWithoutLeaving,
} from './controls';
export { takeLogged } from './console';
export { boxOf, PHONE, styleOf, TABLET } from './layout';
export { cacheFile, keychainItems, native, nativeError, readFile, willPick } from './native-modules';
export { network, NOW_ON_SERVER, SERVER, SERVER_FOR_APP } from './network';
export { countRenders, countViews } from './renders';
export { comeToFront, goOffline, goOnline, goToBackground, isAndroid, pressBack, resize } from './system';
export { eventually, wait } from './time';
export { holdAndDrag, swipe, swipeTrackpad, tap, touchDown } from './touch';
