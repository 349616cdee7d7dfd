package eventstream

import "sync"

// uniqueQueue is a FIFO queue that ignores a value it already holds. The zero value is empty.
type uniqueQueue[T comparable] struct {
	mutex    sync.Mutex
	values   []T
	isQueued map[T]bool
}

func (q *uniqueQueue[T]) push(values ...T) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if q.isQueued == nil {
		q.isQueued = map[T]bool{}
	}
	for _, value := range values {
		if !q.isQueued[value] {
			q.isQueued[value] = true
			q.values = append(q.values, value)
		}
	}
}

func (q *uniqueQueue[T]) takeAll() []T {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	values := q.values
	q.values, q.isQueued = nil, nil
	return values
}
