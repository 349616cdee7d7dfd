FROM golang:1.26-alpine AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /walkround ./cmd/walkround

# Alpine supplies CA certificates, a /tmp for uploads in progress, and wget for the health check.
FROM alpine:3.22
COPY --from=build /walkround /usr/local/bin/walkround
USER 65534:65534
EXPOSE 8080
HEALTHCHECK CMD ["wget", "-q", "-O", "/dev/null", "http://127.0.0.1:8080/readyz"]
ENTRYPOINT ["walkround"]
CMD ["serve"]
