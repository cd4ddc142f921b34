/** Throws when `props` would not survive the template literal that react-native-webview puts them in. */
export function assertInjectableProps({ ref: _ref, dom: _dom, ...props }) {
  const json = JSON.stringify(props);
  if (/[`\\]|\$\{/.test(json)) throw new Error(`props (${json}) contain template literal syntax`);
}
