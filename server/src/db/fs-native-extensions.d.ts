// The newest release that loads on Node 20 ships no types.
declare module "fs-native-extensions" {
  export function tryLock(fd: number): boolean;
  export function waitForLock(fd: number): Promise<void>;
  export function swap(from: string, to: string): Promise<void>;
}
