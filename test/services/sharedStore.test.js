import { createSharedStore } from "../../services/sharedStore";
import { mockNativeModule } from "./mockNativeModule";
import { SHARED_STORE_INTERFACE } from "./nativeInterfaces";

jest.mock("expo", () => ({ requireNativeModule: jest.fn() }));

let nativeModule;
let sharedStore;

beforeEach(() => {
  nativeModule = mockNativeModule(SHARED_STORE_INTERFACE);
  sharedStore = createSharedStore();
});

test("writes the snapshot as JSON", async () => {
  await sharedStore.write({ count: 3 });

  expect(nativeModule.writeSnapshot).toHaveBeenCalledWith('{"count":3}');
});

test("rejects when the snapshot cannot be written", async () => {
  nativeModule.writeSnapshot.mockRejectedValue(new Error("disk full"));

  await expect(sharedStore.write({ count: 3 })).rejects.toThrow("disk full");
});

test("parses the stored snapshot", async () => {
  nativeModule.readSnapshot.mockResolvedValue('{"count":3}');

  expect(await sharedStore.read()).toEqual({ count: 3 });
});

test.each([null, undefined, "", '{"count":', "[]", "3"])(
  "reads the snapshot %p as null",
  async (json) => {
    nativeModule.readSnapshot.mockResolvedValue(json);

    expect(await sharedStore.read()).toBeNull();
  },
);

test("parses the operations of a batch", async () => {
  nativeModule.readBatches.mockResolvedValue([
    { id: "batch-1", json: '[{"delta":1}]' },
  ]);

  expect(await sharedStore.readBatches()).toEqual([
    { id: "batch-1", operations: [{ delta: 1 }] },
  ]);
});

test.each(["", '[{"delta":', "{}", "null"])(
  "lists the malformed batch %p without operations",
  async (json) => {
    nativeModule.readBatches.mockResolvedValue([{ id: "batch-1", json }]);

    expect(await sharedStore.readBatches()).toEqual([
      { id: "batch-1", operations: [] },
    ]);
  },
);

test("deletes batches by id", async () => {
  await sharedStore.deleteBatches(["batch-1"]);

  expect(nativeModule.deleteBatches).toHaveBeenCalledWith(["batch-1"]);
});

test("calls a listener without arguments when a batch is stored", () => {
  const listener = jest.fn();
  sharedStore.onDelta(listener);

  nativeModule.emit("onBatchStored", {});

  expect(listener.mock.calls).toEqual([[]]);
});

test("does not call an unsubscribed listener", () => {
  const listener = jest.fn();
  const unsubscribe = sharedStore.onDelta(listener);
  unsubscribe();

  nativeModule.emit("onBatchStored", {});

  expect(listener).not.toHaveBeenCalled();
});
