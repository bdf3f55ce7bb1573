import type { Node, Parser } from 'web-tree-sitter';
import { z } from 'zod';
import { CODABLE_SCHEMAS, type CodableSchemas } from './codableSchemas';

const CODABLE_PROTOCOLS = [
  'Codable',
  'Decodable',
  'Encodable',
  'ActivityAttributes',
];

/** A type's name, and its members written as "name: Type" or "case name". */
type CodableType = { name: string; members: string[] };

function getChildren(node: Node, type: string): Node[] {
  return node.namedChildren.filter(child => child.type === type);
}

function describeMember(member: Node): string[] {
  if (member.type === 'enum_entry') {
    return getChildren(member, 'simple_identifier').map(
      identifier => `case ${identifier.text}`,
    );
  }
  const isStoredProperty =
    member.type === 'property_declaration' &&
    getChildren(member, 'computed_property').length === 0 &&
    !getChildren(member, 'modifiers')[0]?.text.includes('static');
  if (!isStoredProperty) {
    return [];
  }
  const name = getChildren(member, 'pattern')[0].text;
  return [name + (getChildren(member, 'type_annotation')[0]?.text ?? '')];
}

function readCodableTypes(parser: Parser, source: string): CodableType[] {
  return parser
    .parse(source)!
    .rootNode.descendantsOfType('class_declaration')
    .filter(declaration =>
      getChildren(declaration, 'inheritance_specifier').some(specifier =>
        CODABLE_PROTOCOLS.includes(specifier.text),
      ),
    )
    .map(declaration => ({
      name: declaration.childForFieldName('name')!.text,
      members: declaration
        .childForFieldName('body')!
        .namedChildren.flatMap(describeMember),
    }));
}

/** Returns the Swift type that decodes `schema`. */
function getSwiftType(
  schema: z.core.$ZodType,
  schemas: CodableSchemas,
): string {
  if (schema instanceof z.ZodNullable || schema instanceof z.ZodOptional) {
    return `${getSwiftType(schema.unwrap(), schemas).replace(/\?$/, '')}?`;
  }
  if (schema instanceof z.ZodArray) {
    return `[${getSwiftType(schema.element, schemas)}]`;
  }
  if (schema instanceof z.ZodNumber) {
    return schema.format === 'safeint' ? 'Int' : 'Double';
  }
  if (schema instanceof z.ZodBoolean) {
    return 'Bool';
  }
  if (schema instanceof z.ZodString) {
    return 'String';
  }
  const name = Object.keys(schemas).find(key => schemas[key] === schema);
  return name ?? '(a schema that is not in CODABLE_SCHEMAS)';
}

function getExpectedMembers(name: string, schemas: CodableSchemas): string[] {
  const schema = schemas[name];
  return schema instanceof z.ZodEnum
    ? schema.options.map(option => `case ${option}`)
    : Object.entries(schema.shape).map(
        ([key, field]) => `${key}: ${getSwiftType(field, schemas)}`,
      );
}

function findMemberMismatches(
  { name, members }: CodableType,
  schemas: CodableSchemas,
): string[] {
  if (!(name in schemas)) {
    return [`${name} is Codable but has no entry in CODABLE_SCHEMAS`];
  }
  const expectedMembers = getExpectedMembers(name, schemas);
  return [
    ...expectedMembers
      .filter(member => !members.includes(member))
      .map(member => `${name} lacks "${member}"`),
    ...members
      .filter(member => !expectedMembers.includes(member))
      .map(member => `${name} has "${member}", which its schema lacks`),
  ];
}

/** Returns each difference between the Codable types of `swiftSources` and `schemas`, in names, types and optionality. */
export function findCodableMismatches(
  parser: Parser,
  swiftSources: string[],
  schemas: CodableSchemas = CODABLE_SCHEMAS,
): string[] {
  const types = swiftSources.flatMap(source =>
    readCodableTypes(parser, source),
  );
  return [
    ...Object.keys(schemas)
      .filter(name => !types.some(type => type.name === name))
      .map(name => `No Codable Swift type is named ${name}`),
    ...types.flatMap(type => findMemberMismatches(type, schemas)),
  ];
}
