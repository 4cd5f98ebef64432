# Debian, since ONNX Runtime has no build for Alpine's C library.
FROM node:22-bookworm-slim AS package
WORKDIR /source
COPY . .
RUN mkdir /package && npm pack --pack-destination /package

FROM node:22-bookworm-slim
# Otherwise ONNX Runtime's install fetches GPU parts, which the server never uses.
RUN --mount=from=package,source=/package,target=/package \
    ONNXRUNTIME_NODE_INSTALL=skip npm install --global /package/petbreed-*.tgz \
    && npm cache clean --force

# With the model in the image, a replica starts at once and needs no outgoing connection.
ENV MODEL_DIR=/opt/petbreed/model
RUN petbreed-server --download-model && chmod -R a+rX "$MODEL_DIR"

ENV HOST=0.0.0.0 PORT=8787
USER node
EXPOSE 8787
HEALTHCHECK --start-period=60s \
    CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["petbreed-server"]
