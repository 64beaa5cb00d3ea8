# Build from the repository's root: docker build -f deploy/Dockerfile .
FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack && npm install --global --prefix /opt/pouch ./pouch-tracker-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/pouch /opt/pouch
ENV PATH=/opt/pouch/bin:$PATH NODE_ENV=production HOST=0.0.0.0 PORT=8080
USER node
EXPOSE 8080
ENTRYPOINT ["pouch-tracker"]
