import {readdirSync, readFileSync} from 'node:fs';
import ts from 'typescript';

/** Matches `className`, `contentContainerClassName`, `VARIANT_CLASSES`, `mergeClasses` and the like. */
const CLASS_HOLDER_PATTERN = /class(es|_?names?)?$/i;

function listDescendants(node) {
  return [node, ...node.getChildren().flatMap(listDescendants)];
}

function parseAppSources() {
  const sourcePaths = readdirSync('src', {recursive: true})
    .filter(path => /\.tsx?$/.test(path) && !/\.test\.|generated/.test(path))
    .map(path => `src/${path}`);
  return ['App.tsx', ...sourcePaths].flatMap(path =>
    listDescendants(ts.createSourceFile(path, readFileSync(path, 'utf8'), ts.ScriptTarget.Latest, true)),
  );
}

/** Follows a literal outwards, for as long as it can become the value of the enclosing expression. */
function isClassValue(node) {
  const {parent} = node;
  const isComparison = ts.isBinaryExpression(parent) && /^[!=]==$/.test(parent.operatorToken.getText());
  if (isComparison || ts.isSourceFile(parent) || ts.isTypeNode(parent) || ts.isElementAccessExpression(parent)) {
    return false;
  }
  const holderName = ts.isCallExpression(parent) ? parent.expression : parent.name;
  if (holderName && CLASS_HOLDER_PATTERN.test(holderName.getText())) {
    return true;
  }
  const isPassedOn = ts.isPropertyAssignment(parent) ? node === parent.initializer : !holderName;
  return isPassedOn && isClassValue(parent);
}

function findImport(sourceFile, localName) {
  for (const {importClause, moduleSpecifier} of sourceFile.statements.filter(ts.isImportDeclaration)) {
    const bindings = [importClause, ...(importClause?.namedBindings?.elements ?? [])];
    const binding = bindings.find(candidate => candidate?.name?.text === localName);
    if (binding) {
      return {moduleName: moduleSpecifier.text, exportName: binding.propertyName?.text ?? localName};
    }
  }
}

const sourceNodes = parseAppSources();

/** Returns `{className, path}` for each class in the app's source. */
export function listClassUsages() {
  return sourceNodes
    .filter(node => (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node)) && isClassValue(node))
    .flatMap(node =>
      (node.text.match(/\S+/g) ?? []).map(className => ({className, path: node.getSourceFile().fileName})),
    );
}

/** Returns `{moduleName, exportName, path}` for each element that gives classes to a component from a package. */
export function listStyledLibraryElements() {
  return sourceNodes
    .filter(node => ts.isJsxAttribute(node) && CLASS_HOLDER_PATTERN.test(node.name.getText()))
    .map(attribute => {
      const sourceFile = attribute.getSourceFile();
      const [localName] = attribute.parent.parent.tagName.getText().split('.');
      return {...findImport(sourceFile, localName), path: sourceFile.fileName};
    })
    .filter(({moduleName}) => moduleName && !moduleName.startsWith('.'));
}
