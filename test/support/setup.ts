import { configureGlobal } from "fast-check";
import "./deviceLog";

configureGlobal({ seed: 20270107 });

// expo-crypto is native code, so Node's generator stands in for it.
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
