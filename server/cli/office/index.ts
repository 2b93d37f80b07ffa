import type { Command } from 'commander';
import { withServerOptions } from '../client';
import { defineAppointments } from './appointments';
import { defineCases } from './cases';
import { defineChat } from './chat';
import { defineDeletions } from './deletions';
import { defineDocuments } from './documents';
import { defineEvents } from './events';
import { defineExport } from './export';
import { defineIdentities } from './identities';
import { defineMoves } from './moves';
import type { NewCommand } from './shared';

export function define(program: Command): void {
  const command: NewCommand = (usage, description) =>
    withServerOptions(program.command(usage).description(description));
  defineCases(command);
  defineExport(command);
  defineMoves(command);
  defineDocuments(command);
  defineChat(command);
  defineAppointments(command);
  defineIdentities(command);
  defineDeletions(command);
  defineEvents(command);
  program.addHelpText('after', '\n<case> is a case’s number, such as 2031-000042, or its id.');
}
