import {screen} from '@testing-library/react-native';
import {processColor, StyleSheet, type TextStyle, type ViewProps} from 'react-native';
import {getWarnings} from 'react-native-css-interop/test';

interface HostNode {
  type: string;
  props: ViewProps & {onClick?: unknown};
  children: (HostNode | string)[] | null;
}

const COLOR_PROPERTIES = ['color', 'backgroundColor', 'borderColor'] as const;

const flattenNodes = (nodes: HostNode['children']): HostNode[] =>
  (nodes ?? []).flatMap(node =>
    typeof node === 'string' ? [] : [node, ...flattenNodes(node.children)],
  );

function findNodeProblems({type, props, children}: HostNode): string[] {
  const style: TextStyle = StyleSheet.flatten(props.style) ?? {};
  const problems = [];

  // lucide-react-native sets a className of its own, which has no styles.
  if (props.className && !props.className.startsWith('lucide')) {
    problems.push(`className "${props.className}" was not converted to a style`);
  }

  for (const property of COLOR_PROPERTIES) {
    const color = style[property];
    if (color && processColor(color) == null) problems.push(`invalid ${property} ${String(color)}`);
  }

  const text = children?.find(child => typeof child === 'string');
  if (text && type !== 'Text') problems.push(`"${text}" is outside <Text>`);

  // VoiceOver treats an `accessible` view as a leaf.
  if (props.accessible && flattenNodes(children).some(child => child.props.onClick)) {
    problems.push('a Pressable is nested in an accessible view');
  }
  return problems;
}

/** Describes what in the rendered tree works in a browser but fails on a phone. */
export function findNativeProblems(): string[] {
  return [
    ...Array.from(getWarnings().keys(), className => `unsupported class "${className}"`),
    ...flattenNodes([screen.toJSON() ?? []].flat()).flatMap(findNodeProblems),
  ];
}
