import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/layout';

type Element = ReturnType<typeof screen.getByRole>;

const MIN_TARGET_SIZE = 44;
const REQUIRED_STATES: Record<string, string> = {
  switch: 'checked',
  radio: 'checked',
  tab: 'selected',
};

/** Each rule returns true for an element that violates it. */
const RULES: Record<string, (element: Element) => boolean> = {
  'control without a role': element => isControl(element) && !getRole(element),
  'control without a label': element => isControl(element) && !getLabel(element),
  'control without its state': ({ props }) => {
    const stateName = REQUIRED_STATES[props.role];
    return stateName !== undefined && props.accessibilityState?.[stateName] === undefined;
  },
  'adjustable without a value or actions': element =>
    getRole(element) === 'adjustable' &&
    !(element.props['aria-valuetext'] && element.props.onAccessibilityAction),
  'control inside another accessible element': element =>
    isControl(element) && getAncestors(element).some(({ props }) => props.accessible),
  'touch target under 44 pt': element => {
    const { width, height, minHeight } = getStyle(element);
    return isControl(element) && [width, height ?? minHeight].some(size => size < MIN_TARGET_SIZE);
  },
  'text that ignores the font scale': ({ type, props }) =>
    type === 'Text' && props.allowFontScaling === false,
  'line of text taller than a fixed-height ancestor': element => {
    const fontScale = element.props.maxFontSizeMultiplier ?? MAX_FONT_SCALE;
    const lineHeight = getStyle(element).lineHeight * fontScale;
    return getAncestors(element).some(ancestor => getStyle(ancestor).height < lineHeight);
  },
};

/** Checks every element that a screen reader can reach. The font scale must be `MAX_FONT_SCALE`. */
export function listViolations(): string[] {
  return Object.entries(RULES).flatMap(([description, isViolation]) =>
    screen.container
      .queryAll(element => isViolation(element) && !isHiddenFromAccessibility(element))
      .map(element => `${description}: ${element.type} "${getLabel(element)}"`),
  );
}

/** `Pressable` gives its native view `onClick`. */
function isControl({ type, props }: Element): boolean {
  return type === 'TextInput' || Boolean(props.onClick ?? props.onAccessibilityAction);
}

function getRole({ props }: Element): string | undefined {
  return props.role ?? props.accessibilityRole;
}

function getLabel(node: Element | string): string {
  if (typeof node === 'string') {
    return node;
  }
  if (isHiddenFromAccessibility(node)) {
    return '';
  }
  return (
    node.props['aria-label'] ??
    node.props.accessibilityLabel ??
    node.children.map(getLabel).join('')
  );
}

function getStyle({ props }: Element) {
  return StyleSheet.flatten(props.style) ?? {};
}

function getAncestors({ parent }: Element): Element[] {
  return parent ? [parent, ...getAncestors(parent)] : [];
}
