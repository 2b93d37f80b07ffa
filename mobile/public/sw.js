// Keeps the web build's own files, so that it opens offline as the installed app does.
// It never sees API traffic.
self.importScripts('/sw-files.js');
const { BUILD } = self;

const CACHE = `app-${BUILD.id}`;

self.addEventListener('install', (event) => {
  event.waitUntil(caches.open(CACHE).then((cache) => cache.addAll(['/', ...BUILD.files])));
});

self.addEventListener('activate', (event) => {
  const dropOthers = (names) =>
    Promise.all(names.filter((name) => name !== CACHE).map((name) => caches.delete(name)));
  event.waitUntil(
    caches
      .keys()
      .then(dropOthers)
      .then(() => self.clients.claim()),
  );
});

self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== self.location.origin || pathname.startsWith('/api/')) return;
  const kept = (path) => caches.match(path, { cacheName: CACHE, ignoreVary: true });

  if (event.request.mode === 'navigate') {
    event.respondWith(fetch(event.request).catch(() => kept('/')));
  } else if (BUILD.files.includes(decodeURI(pathname))) {
    event.respondWith(kept(pathname).then((copy) => copy ?? fetch(event.request)));
  }
});
