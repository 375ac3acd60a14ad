import type { TextStyle } from 'react-native';
import {
  Align,
  Direction,
  Display,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
  type Node,
} from 'yoga-layout/load';

const EDGE_SUFFIXES = [
  '',
  'Top',
  'Bottom',
  'Left',
  'Right',
  'Start',
  'End',
  'Horizontal',
  'Vertical',
];

/** Converts a style keyword such as `flex-start` to the name of Yoga's enum member, `FlexStart`. */
const toEnumName = (keyword: string) =>
  keyword.replace(/(?:^|-)(\w)/g, (_match, letter) => letter.toUpperCase());

const SETTERS: Record<string, (node: Node, value: any) => void> = {
  alignContent: (node, value) => node.setAlignContent(Align[toEnumName(value)]),
  alignItems: (node, value) => node.setAlignItems(Align[toEnumName(value)]),
  alignSelf: (node, value) => node.setAlignSelf(Align[toEnumName(value)]),
  aspectRatio: (node, value) => node.setAspectRatio(value),
  columnGap: (node, value) => node.setGap(Gutter.Column, value),
  direction: (node, value) => node.setDirection(Direction[value.toUpperCase()]),
  display: (node, value) => node.setDisplay(Display[toEnumName(value)]),
  flex: (node, value) => applyStyle(node, value > 0 ? { flexGrow: value, flexBasis: 0 } : {}),
  flexBasis: (node, value) => node.setFlexBasis(value),
  flexDirection: (node, value) => node.setFlexDirection(FlexDirection[toEnumName(value)]),
  flexGrow: (node, value) => node.setFlexGrow(value),
  flexShrink: (node, value) => node.setFlexShrink(value),
  flexWrap: (node, value) =>
    node.setFlexWrap(value === 'nowrap' ? Wrap.NoWrap : Wrap[toEnumName(value)]),
  gap: (node, value) => node.setGap(Gutter.All, value),
  height: (node, value) => node.setHeight(value),
  justifyContent: (node, value) => node.setJustifyContent(Justify[toEnumName(value)]),
  maxHeight: (node, value) => node.setMaxHeight(value),
  maxWidth: (node, value) => node.setMaxWidth(value),
  minHeight: (node, value) => node.setMinHeight(value),
  minWidth: (node, value) => node.setMinWidth(value),
  overflow: (node, value) => node.setOverflow(Overflow[toEnumName(value)]),
  position: (node, value) => node.setPositionType(PositionType[toEnumName(value)]),
  rowGap: (node, value) => node.setGap(Gutter.Row, value),
  width: (node, value) => node.setWidth(value),
};

for (const suffix of EDGE_SUFFIXES) {
  const edge = Edge[suffix || 'All'];
  SETTERS[`margin${suffix}`] = (node, value) => node.setMargin(edge, value);
  SETTERS[`padding${suffix}`] = (node, value) => node.setPadding(edge, value);
  SETTERS[`border${suffix}Width`] = (node, value) => node.setBorder(edge, value);
}
for (const side of ['top', 'bottom', 'left', 'right', 'start', 'end']) {
  SETTERS[side] = (node, value) => node.setPosition(Edge[toEnumName(side)], value);
}

/** Copies the layout properties of `style` to `node`, and ignores the others. */
export function applyStyle(node: Node, style: TextStyle) {
  for (const [name, value] of Object.entries(style)) {
    if (value !== undefined && value !== null) SETTERS[name]?.(node, value);
  }
}
