/** Makes calls wait their turn, for work whose memory would otherwise add up. */
export function oneAtATime<Inputs extends unknown[], Result>(
  work: (...inputs: Inputs) => Promise<Result>,
): typeof work {
  let last: Promise<void> = Promise.resolve();
  const forget = () => {};
  return (...inputs) => {
    const result = last.then(() => work(...inputs));
    last = result.then(forget, forget);
    return result;
  };
}
