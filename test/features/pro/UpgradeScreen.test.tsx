import { screen } from "@testing-library/react-native";
import { renderApp, tap } from "../../support/renderApp";

test.each(["Buy Pro", "Restore purchase"])("with no store, %s is unavailable", async (button) => {
  await renderApp("/upgrade");
  await tap(button);

  expect(screen.getByText("Purchase unavailable, try later")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Buy Pro" })).toBeEnabled();
});

test("taps while the store is thinking send it no second request", async () => {
  const never = () => new Promise(() => {});
  const billing = { purchasePro: jest.fn(never), restore: jest.fn(never), isOwned: never };
  await renderApp("/upgrade", { billing });
  for (const button of ["Buy Pro", "Buy Pro", "Restore purchase"]) await tap(button);

  expect(billing.purchasePro).toHaveBeenCalledTimes(1);
  expect(billing.restore).not.toHaveBeenCalled();
});

test("Restore unlocks Pro when the launch check couldn't, and goes back", async () => {
  const billing = {
    isOwned: () => Promise.reject(new Error("Offline")),
    restore: async () => "owned",
  };
  await renderApp("/ports", { billing });
  await tap("Unlock every port");
  await tap("Restore purchase");

  expect(screen.getByRole("button", { name: "Add custom port" })).toBeVisible();
});
