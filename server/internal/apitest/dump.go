package apitest

import "github.com/stretchr/testify/require"

// DumpTables returns every row of every table as text, by table name.
func (s *Server) DumpTables() map[string]string {
	s.T.Helper()
	var tables []struct{ Name, Content string }
	require.NoError(s.T, s.DB.Raw(`
		SELECT tablename AS name, query_to_xml(
			format('SELECT CAST(t AS text) FROM %I t ORDER BY 1', tablename), false, true, ''
		) AS content
		FROM pg_tables WHERE schemaname = current_schema()`).Scan(&tables).Error)
	contents := make(map[string]string, len(tables))
	for _, table := range tables {
		contents[table.Name] = table.Content
	}
	return contents
}
