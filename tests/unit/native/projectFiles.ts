import plist from '@expo/plist';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export function getProjectPath(relativePath: string) {
  return path.resolve(__dirname, '../../..', relativePath);
}

export function readProjectFile(relativePath: string) {
  return readFileSync(getProjectPath(relativePath), 'utf8');
}

export function readIosPlist(fileName: string) {
  return plist.parse(readProjectFile(`ios/Lastleaf/${fileName}`));
}

export function listFontFiles() {
  return readdirSync(getProjectPath('assets/fonts'))
    .filter((name) => name.endsWith('.ttf'))
    .sort();
}
