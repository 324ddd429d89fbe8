const VIEWPORT_LAYOUT = { x: 0, y: 0, width: 390, height: 844 };
const ITEM_LAYOUT = { x: 0, y: 0, width: 390, height: 60 };

module.exports = {
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => VIEWPORT_LAYOUT,
  measureFirstChildLayout: () => VIEWPORT_LAYOUT,
  measureItemLayout: () => ITEM_LAYOUT,
};
