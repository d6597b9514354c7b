const spies: jest.SpyInstance[] = [];
afterEach(() => spies.splice(0).forEach(spy => spy.mockRestore()));

/** Replaces a console method until the end of the current test, where logging is expected. */
export function silenceConsole(method: 'warn' | 'error'): void {
  spies.push(jest.spyOn(console, method).mockImplementation());
}
