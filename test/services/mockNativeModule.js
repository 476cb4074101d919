import { requireNativeModule } from "expo";
import assert from "node:assert";
import { EventEmitter } from "node:events";

/** Registers a module of Jest mocks, with `emit` to send its events. The test file must mock "expo". */
export function mockNativeModule({ name, functionNames, eventNames }) {
  const emitter = new EventEmitter();
  const nativeModule = {
    ...Object.fromEntries(
      functionNames.map((key) => [key, jest.fn().mockResolvedValue()]),
    ),
    addListener(eventName, listener) {
      assert(eventNames.includes(eventName), `Unknown event ${eventName}`);
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
    emit: (eventName, event) => emitter.emit(eventName, event),
  };
  requireNativeModule.mockImplementation((moduleName) => {
    assert.strictEqual(moduleName, name);
    return nativeModule;
  });
  return nativeModule;
}
