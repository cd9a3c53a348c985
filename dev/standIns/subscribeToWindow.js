export const subscribeToWindow = (eventNames, listener) => {
  const controller = new AbortController();
  eventNames.forEach(eventName =>
    window.addEventListener(eventName, listener, {signal: controller.signal}),
  );
  return () => controller.abort();
};
