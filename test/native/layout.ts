import { StyleSheet, type LayoutRectangle, type TextStyle } from 'react-native';
import type { ReactTestRendererJSON as HostView } from 'react-test-renderer';
import { Errata, loadYoga, MeasureMode, type Node } from 'yoga-layout/load';
import { applyStyle } from './yogaStyle';

const WINDOW = { width: 360, height: 740 };
const GLYPH_WIDTH_EM = 0.55;

let yoga: Awaited<ReturnType<typeof loadYoga>>;

export async function loadLayoutEngine() {
  yoga ??= await loadYoga();
}

function getText(view: HostView | string): string {
  return typeof view === 'string' ? view : (view.children ?? []).map(getText).join('');
}

export const getChildViews = (view: HostView) =>
  (view.children ?? []).filter((child) => typeof child !== 'string');

/** Adds the styles that the mocks of KeyboardProvider and ScrollView leave out. */
function getStyle(view: HostView, parent: HostView | undefined): TextStyle {
  const getAxis = ({ props }: HostView) => (props.horizontal ? 'row' : 'column');
  return StyleSheet.flatten([
    view.type === 'KeyboardProvider' && { flex: 1 },
    view.type === 'RCTScrollView' && {
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: getAxis(view),
      overflow: 'scroll',
    },
    parent?.type === 'RCTScrollView' &&
      view.type === 'View' && [
        { flexDirection: getAxis(parent) },
        parent.props.contentContainerStyle,
      ],
    view.props.style,
  ]);
}

/** Approximates text with glyphs of equal width. */
function setTextMeasure(node: Node, view: HostView, style: TextStyle, fontScale: number) {
  const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } = view.props;
  const { fontSize = 14, lineHeight = fontSize } = style;
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
  const textWidth = Math.ceil(getText(view).length * fontSize * scale * GLYPH_WIDTH_EM);

  node.setMeasureFunc((availableWidth, widthMode) => {
    const wraps = widthMode !== MeasureMode.Undefined && textWidth > availableWidth;
    const lineCount = wraps ? Math.ceil(textWidth / Math.max(availableWidth, 1)) : 1;
    return { width: wraps ? availableWidth : textWidth, height: lineCount * lineHeight * scale };
  });
}

/** Calls `inspect` with the Yoga node of each view under `root`, configured as React Native does. */
function withYogaNodes<Result>(
  root: HostView,
  fontScale: number,
  inspect: (nodes: Map<HostView, Node>, runLayout: () => void) => Result,
): Result {
  const config = yoga.Config.create();
  config.setErrata(Errata.All);
  const nodes = new Map<HostView, Node>();

  function createNode(view: HostView, parent?: HostView): Node {
    const node = yoga.Node.create(config);
    const style = getStyle(view, parent);
    nodes.set(view, node);
    applyStyle(node, style);
    if (view.type === 'Text') {
      setTextMeasure(node, view, style, fontScale);
    } else {
      for (const child of getChildViews(view)) {
        node.insertChild(createNode(child, view), node.getChildCount());
      }
    }
    return node;
  }

  const rootNode = createNode(root);
  const result = inspect(nodes, () => rootNode.calculateLayout(WINDOW.width, WINDOW.height));
  rootNode.freeRecursive();
  config.free();
  return result;
}

export function computeLayout(root: HostView): [HostView, LayoutRectangle][] {
  return withYogaNodes(root, 1, (nodes, runLayout) => {
    runLayout();
    return [...nodes].map(([view, node]) => {
      const { left, top, width, height } = node.getComputedLayout();
      return [view, { x: left, y: top, width, height }];
    });
  });
}

function getAncestorSizes(node: Node): { width: number; height: number }[] {
  const parent = node.getParent();
  return parent ? [parent.getComputedLayout(), ...getAncestorSizes(parent)] : [];
}

/**
 * Describes each view whose `flexGrow` enlarges an ancestor. In a browser it never does. Android
 * measures a content-sized parent of such a view as filling all the available space.
 */
export function findExpandedAncestors(root: HostView, fontScale: number): string[] {
  return withYogaNodes(root, fontScale, (nodes, runLayout) =>
    [...nodes].flatMap(([view, node]) => {
      const flexGrow = node.getFlexGrow();
      if (flexGrow === 0) return [];

      node.setFlexGrow(0);
      runLayout();
      const expectedSizes = getAncestorSizes(node);
      node.setFlexGrow(flexGrow);
      runLayout();

      return getAncestorSizes(node).flatMap(({ width, height }, index) => {
        const expected = expectedSizes[index]!;
        // Yoga rounds each edge to a pixel.
        if (width <= expected.width + 1 && height <= expected.height + 1) return [];
        return [
          `flexGrow on ${view.type} "${getText(view).slice(0, 40)}" at font scale ${fontScale} ` +
            `expands an ancestor from ${expected.width}x${expected.height} to ${width}x${height}`,
        ];
      });
    }),
  );
}
