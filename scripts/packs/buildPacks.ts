import {createBuildCommand} from './createBuildCommand';
import {runBuild} from './runBuild';

createBuildCommand(runBuild).parseAsync();
