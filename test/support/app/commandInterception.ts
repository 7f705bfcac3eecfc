afterEach(() => globalThis.fetch.mockRestore?.());

/** Passes each request for `commandName` to `handleRequest`, as a function that delivers it to the server. */
export function interceptCommand(commandName, handleRequest) {
  const sendRequest = globalThis.fetch;
  return jest.spyOn(globalThis, 'fetch').mockImplementation((url, options) => {
    const deliverRequest = () => sendRequest(url, options);
    return String(options?.body).includes(commandName) ? handleRequest(deliverRequest) : deliverRequest();
  });
}

/** Delays each request for `commandName` until the returned function is called. */
export function pauseCommand(commandName) {
  let resumeCommand;
  const resumption = new Promise((resolve) => (resumeCommand = resolve));
  interceptCommand(commandName, (deliverRequest) => resumption.then(deliverRequest));
  return resumeCommand;
}
