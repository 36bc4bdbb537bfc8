/** Named locks that hold across desktop tabs and end with the app that held them. */
export interface Locks {
  hold<T>(name: string, work: () => Promise<T>): Promise<T>
  isHeld(name: string): Promise<boolean>
}
