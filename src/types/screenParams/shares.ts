export type ShareScreenParams = {
  ShareChooser: undefined;
};
