import { screen } from "@testing-library/react-native";

import { buildDailyRecordings } from "@/tests/support/builders";
import { pressButton, renderOnboardedApp } from "@/tests/support/renderApp";
import { changeAppState } from "@/tests/support/systemEvents";
import { navigateBack, openRunDetail, openTab, toggleSwitch } from "@/tests/support/userActions";

// Almost every component calls useColors, so the routes of its calls are the screens that render.
const mockRenderedRoutes = new Set();
jest.mock("@/src/theme/useColors", () => ({
    useColors() {
        const { NavigationRouteContext } = jest.requireActual("@react-navigation/native");
        mockRenderedRoutes.add(jest.requireActual("react").use(NavigationRouteContext)?.name);
        return jest.requireActual("@/src/theme/useColors").useColors();
    },
}));

let device;

beforeEach(async () => {
    device = await renderOnboardedApp(buildDailyRecordings(5));
    for (const tabName of ["Volume", "Calendar", "Settings", "Balance"]) await openTab(tabName);
    mockRenderedRoutes.clear();
});

test("a change of period renders only the visible tab", async () => {
    await pressButton("Previous week");
    expect([...mockRenderedRoutes]).toEqual(["Balance"]);
});

test("an import renders only the visible tab", async () => {
    device.healthData.recordings = buildDailyRecordings(80);
    await changeAppState("active");
    expect([...mockRenderedRoutes]).toEqual(["Balance"]);
});

describe("an exclusion", () => {
    beforeEach(async () => {
        await openRunDetail("Tue 12 Jan");
        mockRenderedRoutes.clear();
        await toggleSwitch("Exclude from analysis");
    });

    test("renders only Run Detail", () => {
        expect([...mockRenderedRoutes]).toEqual(["RunDetail"]);
    });

    test("appears on a mounted tab when that is focused again", async () => {
        await navigateBack();
        await navigateBack();
        await openTab("Calendar");
        expect(screen.getByLabelText("Tue 12 Jan, Excluded")).toBeVisible();
    });
});
