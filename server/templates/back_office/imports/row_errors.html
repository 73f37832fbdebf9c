<section class="card table-card">
  <header class="row">
    <h2>{{ row_errors.count|plural("ошибка", "ошибки", "ошибок") }} в файле</h2>
    {% if row_errors.count > row_errors.listed.len() %}<span class="muted">Показаны первые {{ row_errors.listed.len() }}</span>{% endif %}
  </header>
  <table>
    <thead>
      <tr><th>Ячейка</th><th>Значение</th><th>Причина</th></tr>
    </thead>
    <tbody>
      {% for error in row_errors.listed %}
      <tr>
        <td><strong class="nowrap">Строка {{ error.row_number }}</strong><span class="secondary">{{ error.column_title }}</span></td>
        <td data-label="Значение">{% if error.value.is_empty() %}<span class="muted">Пусто</span>{% else %}{{ error.value }}{% endif %}</td>
        <td>{{ self::describe_cell_error(error.cause) }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</section>
