const ALLOW_STATEMENT = /allow ([a-z, ]+): if ([^;]+);/g;
const MATCH_STATEMENT = /^ *match \/(\w+)\//gm;

/** Splits `expression` at each `operator` that is outside parentheses. */
const splitOperands = (expression, operator) => {
  const operands = [];
  let depth = 0;
  let start = 0;
  for (let index = 0; index < expression.length; index += 1) {
    if (expression[index] === '(') depth += 1;
    if (expression[index] === ')') depth -= 1;
    if (depth === 0 && expression.startsWith(operator, index)) {
      operands.push(expression.slice(start, index).trim());
      start = index + operator.length;
    }
  }
  return [...operands, expression.slice(start).trim()];
};

/** Returns each variant of `expression` that lacks one operand of an `&&`, at any depth. */
const listWeakerConditions = expression => {
  for (const operator of ['||', '&&']) {
    const operands = splitOperands(expression, operator);
    const joinOperands = variant => variant.join(` ${operator} `);
    if (operands.length > 1) {
      return operands.flatMap((operand, index) => [
        ...(operator === '&&' ? [joinOperands(operands.toSpliced(index, 1))] : []),
        ...listWeakerConditions(operand).map(weaker => joinOperands(operands.with(index, weaker))),
      ]);
    }
  }
  const [, innerExpression] = expression.match(/^\((.*)\)$/) ?? [];
  return innerExpression ? listWeakerConditions(innerExpression).map(weaker => `(${weaker})`) : [];
};

/** A condition that is already `true` can be weakened only by granting more methods. */
const listWeakerStatements = (methods, condition) =>
  condition === 'true'
    ? [`allow ${methods}, write: if true;`]
    : ['true', ...listWeakerConditions(condition)].map(weaker => `allow ${methods}: if ${weaker};`);

export const listCollectionNames = rules =>
  [...rules.matchAll(MATCH_STATEMENT)].map(([, name]) => name).filter(name => name !== 'databases');

/**
 * Returns `{ collectionName, lineNumber, statement, rules }` for each way to weaken one `allow`
 * statement of `rules`. A `match` block must list its own statements before a nested block.
 */
export const listMutants = rules =>
  [...rules.matchAll(ALLOW_STATEMENT)].flatMap(({ 0: text, 1: methods, 2: condition, index }) => {
    const precedingText = rules.slice(0, index);
    return listWeakerStatements(methods, condition.replace(/\s+/g, ' ')).map(statement => ({
      collectionName: listCollectionNames(precedingText).at(-1),
      lineNumber: precedingText.split('\n').length,
      statement,
      rules: precedingText + statement + rules.slice(index + text.length),
    }));
  });
