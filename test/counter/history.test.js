import { upsertHistoryEntries } from "../../counter/history";
import { buildEntries, buildEntry } from "../support/storedData";

test("drops the oldest entry beyond 200", () => {
  const entries = buildEntries(200);
  const newEntry = buildEntry({ id: "new" });

  expect(upsertHistoryEntries(entries, [newEntry])).toEqual([
    newEntry,
    ...entries.slice(0, 199),
  ]);
});

test("replaces the entry with the same id", () => {
  const entry = buildEntry({ finalCount: 3 });
  const changedEntry = { ...entry, finalCount: 4 };

  expect(upsertHistoryEntries([entry], [changedEntry])).toEqual([changedEntry]);
});

test("saves no entry with a final count of 0", () => {
  expect(upsertHistoryEntries([], [buildEntry({ finalCount: 0 })])).toEqual([]);
});
