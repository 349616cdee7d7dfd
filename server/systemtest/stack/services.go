package stack

import (
	"context"
	"crypto/rand"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"strings"

	"walkround/server/internal/objectstore"
)

// storePortFlags each take a port. SeaweedFS would otherwise derive the gRPC ports by adding 10,000.
var storePortFlags = []string{
	"-s3.port", "-s3.port.grpc", "-filer.port", "-filer.port.grpc",
	"-master.port", "-master.port.grpc", "-volume.port", "-volume.port.grpc",
}

func (s *Stack) startRedis(ctx context.Context, port string) error {
	s.RedisURL = "redis://" + host + ":" + port
	arguments := []string{"redis-server", "--bind", host, "--port", port, "--save", "", "--appendonly", "yes"}
	s.Redis = s.newProcess("redis", arguments, func(ctx context.Context) error {
		// The Redis client would print every refused connection.
		output, err := runCommand(exec.CommandContext(ctx, "redis-cli", "-h", host, "-p", port, "ping"))
		if err == nil && output != "PONG\n" {
			return fmt.Errorf("PING got %q", output)
		}
		return err
	})
	return s.Redis.Start(ctx)
}

func (s *Stack) startStore(ctx context.Context, ports []string) error {
	dataDirectory := filepath.Join(s.Directory, "store")
	if err := os.Mkdir(dataDirectory, 0o700); err != nil {
		return err
	}
	s.StoreConfig = objectstore.Config{
		Endpoint: "http://" + host + ":" + ports[0], Region: "us-east-1", Bucket: "walkround",
		AccessKeyID: "walkround", SecretAccessKey: rand.Text(),
	}
	arguments := []string{
		"weed", "-logtostderr", "server", "-s3", "-dir=" + dataDirectory, "-ip=" + host, "-ip.bind=" + host,
		"-master.telemetry=false", "-s3.port.iceberg=0", "-master.volumeSizeLimitMB=256", "-volume.max=32", "-volume.preStopSeconds=0",
		"-s3.localSocket=" + filepath.Join(s.Directory, "s3.sock"), "-filer.localSocket=" + filepath.Join(s.Directory, "filer.sock"),
	}
	for index, flag := range storePortFlags {
		arguments = append(arguments, flag+"="+ports[index])
	}
	store := objectstore.New(s.StoreConfig)
	// The first write creates the bucket.
	s.Store = s.newProcess("store", arguments, func(ctx context.Context) error {
		if err := store.Put(ctx, "readiness", "text/plain", strings.NewReader("ready")); err != nil {
			return err
		}
		return store.Delete(ctx, "readiness")
	})
	s.Store.environment = []string{
		"AWS_ACCESS_KEY_ID=" + s.StoreConfig.AccessKeyID, "AWS_SECRET_ACCESS_KEY=" + s.StoreConfig.SecretAccessKey,
	}
	return s.Store.Start(ctx)
}

func (s *Stack) startMail(ctx context.Context, smtpPort, httpPort string) error {
	s.smtpPort, s.MailURL = smtpPort, "http://"+host+":"+httpPort
	arguments := []string{
		"mailpit", "--smtp", host + ":" + smtpPort, "--listen", host + ":" + httpPort,
		"--database", filepath.Join(s.Directory, "mail.db"), "--disable-version-check", "--smtp-disable-rdns",
	}
	s.Mail = s.newProcess("mail", arguments, newHTTPCheck(s.MailURL+"/readyz"))
	return s.Mail.Start(ctx)
}
