import { access } from './access';
import { accounts } from './accounts';
import { agencies } from './agencies';
import { appointments } from './appointments';
import { cases } from './cases';
import { catalog } from './catalog';
import { chat } from './chat';
import { deletion } from './deletion';
import { feed } from './feed';
import { files } from './files';
import { health } from './health';
import { identity } from './identity';
import { imports } from './imports';
import { labs } from './labs';
import { logos } from './logos';
import { mail } from './mail';
import { notifications } from './notifications';
import type { Domain } from './platform';
import { platform } from './platform/housekeeping';
import { reports } from './reports';
import { signing } from './signing';
import { sockets } from './sockets';
import { tracking } from './tracking';
import { vault } from './vault';

/** Migrations and hooks run in this order, so a domain's tables may refer to those above it. */
export const domains: Domain[] = [
  platform,
  access,
  vault,
  mail,
  agencies,
  feed,
  catalog,
  accounts,
  identity,
  files,
  logos,
  cases,
  tracking,
  signing,
  health,
  labs,
  imports,
  reports,
  sockets,
  chat,
  appointments,
  notifications,
  deletion,
];
