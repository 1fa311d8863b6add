export type RouteParams = {
  Setup: undefined;
  Home: undefined;
  Settings: undefined;
  Premium: undefined;
  Contact: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
