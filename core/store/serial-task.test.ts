import { createSerialTask } from "./serial-task";

function createRecordedTask() {
  const events = [];
  const serialTask = createSerialTask(async () => {
    events.push("start");
    await new Promise((resolve) => setTimeout(resolve, 100));
    events.push("end");
  });
  return { events, serialTask };
}

beforeEach(() => jest.useFakeTimers());

it("runs once for several schedule calls", async () => {
  const { events, serialTask } = createRecordedTask();
  serialTask.schedule(50);
  serialTask.schedule(50);
  await jest.runAllTimersAsync();
  expect(events).toEqual(["start", "end"]);
});

it("starts a run only after the previous one ends", async () => {
  const { events, serialTask } = createRecordedTask();
  void serialTask.runNow();
  void serialTask.runNow();
  await jest.runAllTimersAsync();
  expect(events).toEqual(["start", "end", "start", "end"]);
});

it("drops a cancelled run", async () => {
  const { events, serialTask } = createRecordedTask();
  serialTask.schedule(50);
  serialTask.cancel();
  await jest.runAllTimersAsync();
  expect(events).toEqual([]);
});

it("keeps running after an exclusive operation rejects", async () => {
  const { events, serialTask } = createRecordedTask();
  await expect(serialTask.runExclusive(() => Promise.reject(new Error("Failed")))).rejects.toThrow(
    "Failed",
  );
  void serialTask.runNow();
  await jest.runAllTimersAsync();
  expect(events).toEqual(["start", "end"]);
});
