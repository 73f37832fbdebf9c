import { readdirSync, readFileSync } from 'node:fs';
import { fireEvent, screen } from '@testing-library/react-native';
import { Pressable, StyleSheet, View } from 'react-native';
import ts from 'typescript';
import { renderUi } from '../support/renderUi';

/** Lists the words of the strings in each attribute, property or declaration named like `className`. */
function collectClassNames(node, isInsideClassName = false) {
  if (isInsideClassName && (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node))) {
    return node.text.split(' ').filter(Boolean);
  }
  const isComparison = /^[=!]==$/.test(node.operatorToken?.getText());
  if (isComparison || ts.isTypeNode(node) || node.expression?.text === 'cssInterop') return [];
  const isClassName = isInsideClassName || /class_?names?$/i.test(node.name?.text ?? '');
  return node.getChildren().flatMap((child) => collectClassNames(child, isClassName));
}

function listUsedClassNames() {
  const classNames = readdirSync('src', { recursive: true })
    .filter((fileName) => /(?<!\.test|\.d)\.tsx?$/.test(fileName))
    .flatMap((fileName) => {
      const source = readFileSync(`src/${fileName}`, 'utf8');
      return collectClassNames(ts.createSourceFile(fileName, source, ts.ScriptTarget.Latest, true));
    });
  return [...new Set(classNames)];
}

function hasNativeStyle(className) {
  const style = StyleSheet.flatten(screen.getByTestId(className).props.style) ?? {};
  const values = Object.values(style);
  return values.length > 0 && !values.includes(undefined);
}

test('every class in the source resolves to a native style', async () => {
  // `tabular-nums` works only in a browser, and shows that the check can fail.
  const classNames = [...listUsedClassNames(), 'tabular-nums'];

  await renderUi(
    <View>
      {classNames.map((className) => (
        <Pressable key={className} testID={className} className={className} />
      ))}
    </View>,
  );
  // Applies the `active:` classes.
  screen.getAllByTestId(/^active:/).forEach((element) => fireEvent(element, 'pressIn'));

  expect(classNames).toContain('rounded-card');
  expect(classNames.filter((className) => !hasNativeStyle(className))).toEqual(['tabular-nums']);
});
