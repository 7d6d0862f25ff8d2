// npm runs this on every install. A checkout builds when it starts; a copy that is installed from git must do so now.
import { buildWeb } from './build-web.mjs';

if (process.env.INIT_CWD !== process.cwd()) buildWeb();
