import { mcpScopeWording } from '@studio/core';

const { read, 'classes:write': classes, 'messages:send': messages } = mcpScopeWording;

export const connections = {
  title: 'Connections',
  add: 'New connection',
  emptyTitle: 'No assistants connected',
  emptyMessage:
    'An AI assistant that speaks MCP can answer attendance questions, create classes and message clients for you.',
  signInTitle: 'ChatGPT, Claude and others',
  signInSteps:
    'In your assistant’s settings, add a connector with this address. It asks you to sign in and choose what it may do, and then appears here. For a tool that wants a token, tap +.',
  label: 'Name',
  labelHint: 'Which assistant, on which device.',
  allow: 'Allow it to',
  scopes: { read: read.label, classes: classes.label, messages: messages.label },
  scopeDetails: { read: read.detail, classes: classes.detail, messages: messages.detail },
  withoutRead: 'Without Read, it cannot look up your terms, classes or clients.',
  create: 'Create token',
  issuedTitle: 'Your token',
  shownOnce: 'Copy it now. It is shown only this once.',
  address: 'Address',
  token: 'Token',
  copyAddress: 'Copy address',
  copyToken: 'Copy token',
  copyConfiguration: 'Copy configuration',
  copyFailed: 'That could not be copied. Select the text instead.',
  neverUsed: 'Never used',
  lastUsed: 'Last used {{when}}',
  revoked: 'Revoked',
  revoke: 'Revoke',
  revokeNamed: 'Revoke {{name}}',
  revokeMessage: 'The assistant loses access at once. This cannot be undone.',
} as const;
