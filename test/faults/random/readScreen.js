import { screen } from 'expo-router/testing-library';

/**
 * One pass over the host tree, which is several times faster than Testing Library's queries.
 * `controls`, `labels` and `texts` are what the user can reach; `imageSources` covers the screens behind too.
 */
export function readScreen() {
  const tree = screen.toJSON();
  const visibleNodes = flattenNodes(tree, isVisible);
  const dialog = visibleNodes.findLast((node) => node.type === 'Modal');
  const reachableNodes = dialog ? flattenNodes(dialog, isVisible) : visibleNodes;
  return {
    pathname: screen.getPathname(),
    closeDialog: dialog?.props.onRequestClose,
    controls: reachableNodes
      .filter(({ props }) => props.onClick && !props.accessibilityState?.disabled)
      .map(({ props }) => ({ label: getLabel(props), testID: props.testID, press: () => props.onClick({}) })),
    labels: reachableNodes.map(({ props }) => getLabel(props)).filter(Boolean),
    texts: visibleNodes.filter((node) => node.type === 'Text').flatMap((node) => node.children),
    imageSources: listImageSources(flattenNodes(tree, () => true)),
    visibleImageSources: listImageSources(visibleNodes),
  };
}

/** The product that the gate on screen asks for and the digits entered so far, or `undefined` on another screen. */
export function readGate({ labels }) {
  const equationIndex = labels.findIndex((label) => /^\d × \d =$/.test(label));
  if (equationIndex < 0) return undefined;
  const [left, right] = labels[equationIndex].match(/\d/g);
  return { product: String(left * right), digits: labels[equationIndex + 1].replace(/\D/g, '') };
}

function isVisible({ props }) {
  return !props['aria-hidden'] && !props.accessibilityElementsHidden;
}

function listImageSources(nodes) {
  return nodes.filter(({ type }) => type.includes('ExpoImage')).map(({ props }) => props.source[0].uri);
}

function getLabel(props) {
  return props['aria-label'] ?? props.accessibilityLabel;
}

function flattenNodes(node, isIncluded, result = []) {
  if (Array.isArray(node)) {
    for (const child of node) flattenNodes(child, isIncluded, result);
  } else if (node?.type && isIncluded(node)) {
    result.push(node);
    flattenNodes(node.children, isIncluded, result);
  }
  return result;
}
