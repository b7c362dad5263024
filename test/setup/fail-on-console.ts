import { format } from "node:util";

// A test that expects a message replaces the method: jest.spyOn(console, "warn").mockImplementation().
let messages = [];

beforeEach(() => {
  messages = [];
  console.warn = (...values) => messages.push(format(...values));
  console.error = (...values) => messages.push(format(...values));
});

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join("\n")}`);
  }
});
