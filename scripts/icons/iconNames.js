import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseSync, traverse } from '@babel/core';

export const GLYPHS_PATH = 'src/widgets/iconGlyphs.json';

const FONT_GLYPHS_PATH =
  'node_modules/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';

/** notifee's `smallIcon` names an Android resource. */
const ICON_OWNER_NAME = /^Icon\.name$|(?<!small)icon$/i;

const isSourceFile = name => /^(?!generated).*(?<!\.test)\.js$/.test(name);

/** Returns the name of the prop, key, parameter or constant that `literal` is a value of. */
const getOwnerName = literal => {
  const owner = literal.findParent(
    parent =>
      !(parent.isConditionalExpression() || parent.isLogicalExpression()) &&
      !parent.isJSXExpressionContainer()
  );
  if (owner.isJSXAttribute()) return `${owner.parent.name.name}.${owner.node.name.name}`;
  if (owner.isAssignmentPattern()) return owner.node.left.name;
  if (owner.isVariableDeclarator()) return owner.node.id.name;
  if (!owner.isObjectProperty() || literal.key === 'key') return '';
  const tableName = owner.findParent(parent => parent.isVariableDeclarator())?.node.id.name;
  const keyName = owner.node.key.name;
  return /ICONS/.test(tableName) && keyName !== 'color' ? 'icon' : keyName;
};

/** Returns each string literal in src/ as `{ value, isIconName }`. */
export const listStringLiterals = () =>
  readdirSync('src', { recursive: true })
    .filter(isSourceFile)
    .flatMap(name => {
      const literals = [];
      const source = readFileSync(path.join('src', name), 'utf8');
      traverse(parseSync(source, { configFile: false, parserOpts: { plugins: ['jsx'] } }), {
        StringLiteral: literal => {
          const isIconName = ICON_OWNER_NAME.test(getOwnerName(literal));
          literals.push({ value: literal.node.value, isIconName });
        },
      });
      return literals;
    });

/** Returns the code point of every literal that is an icon's name, wherever the literal stands. */
export const selectGlyphs = literals => {
  const fontGlyphs = JSON.parse(readFileSync(FONT_GLYPHS_PATH, 'utf8'));
  const values = new Set(literals.map(({ value }) => value));
  return Object.fromEntries(Object.entries(fontGlyphs).filter(([name]) => values.has(name)));
};
