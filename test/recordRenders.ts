// React reports each commit to this hook if it exists when the renderer loads,
// so a test file imports this module before anything that imports React.
const PERFORMED_WORK_FLAG = 1;
const componentNames = [];
let isRecording = false;

function collectRenderedComponents(fiber) {
  const component = fiber.type?.render ?? fiber.type;
  // eslint-disable-next-line no-bitwise
  if (typeof component === 'function' && fiber.flags & PERFORMED_WORK_FLAG) {
    componentNames.push(component.displayName ?? component.name);
  }
  if (fiber.child !== fiber.alternate?.child) {
    for (let child = fiber.child; child !== null; child = child.sibling) {
      collectRenderedComponents(child);
    }
  }
}

globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot: (_rendererId, root) =>
    isRecording && collectRenderedComponents(root.current),
  onCommitFiberUnmount: () => {},
};

/** Returns the name of each component that rendered during `action`, once per render. */
export async function recordRenders(action) {
  isRecording = true;
  await action();
  isRecording = false;
  return componentNames.splice(0);
}
