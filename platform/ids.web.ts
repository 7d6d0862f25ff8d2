import { v4 } from 'uuid';
import type * as Native from './ids';

// expo-crypto calls the browser's randomUUID, which is missing on plain HTTP away from localhost.
export const newId: typeof Native.newId = () => v4();
