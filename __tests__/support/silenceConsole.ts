/** Replaces a console method for each test of the enclosing block, where logging is expected. */
export function silenceConsole(method: 'warn' | 'error'): void {
  let spy: jest.SpyInstance;
  beforeEach(() => {
    spy = jest.spyOn(console, method).mockImplementation();
  });
  afterEach(() => spy.mockRestore());
}
