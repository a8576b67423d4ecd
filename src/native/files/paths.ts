/** Converts a path relative to the data directory into an absolute one. */
export type PathResolver = (path: string) => string

export function createPathResolver(dataDirectory: string): PathResolver {
  return (path) => (path === '' ? dataDirectory : `${dataDirectory}/${path}`)
}

export function splitPath(path: string): {
  directory: string
  fileName: string
} {
  const separatorIndex = path.lastIndexOf('/')
  return {
    directory: path.slice(0, Math.max(separatorIndex, 0)),
    fileName: path.slice(separatorIndex + 1),
  }
}
