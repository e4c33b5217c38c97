import { screen } from "@testing-library/react-native";
import { renderApp, tap } from "../support/renderApp";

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
