FROM node:22-bookworm-slim AS build
WORKDIR /app
COPY package.json package-lock.json ./
COPY shared/package.json shared/
COPY server/package.json server/
COPY client/package.json client/
RUN npm ci --ignore-scripts
COPY . .
RUN npm run build
# The server is one bundle, so only the root's packages, with native code or data files, remain.
RUN npm ci --omit=dev --workspaces=false --ignore-scripts

FROM node:22-bookworm-slim
WORKDIR /app
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/server/migrations server/migrations
COPY --from=build /app/dist dist
RUN ln -s /app/dist/server.mjs /usr/local/bin/student-deals
RUN install -d -o node -g node /data /data/photos
USER node
# As sharp advises: glibc would otherwise keep a decoded photo's memory for each thread.
ENV MALLOC_ARENA_MAX=2
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
VOLUME /data
EXPOSE 3000
HEALTHCHECK --interval=10s --start-period=10m \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "dist/server.mjs"]
