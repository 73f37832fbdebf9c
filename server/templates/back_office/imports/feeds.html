{% if feeds.is_empty() %}
  {{ ui::empty_state("building", "Фидов пока нет", "Попросите у застройщика файл, который он передаёт площадкам объявлений. Новостройки из него появятся в черновиках.") }}
{% else %}
<section class="card table-card">
  <h2>Загруженные фиды</h2>
  <table>
    <thead>
      <tr><th>Название</th><th class="numeric">В каталоге</th><th class="numeric">Черновики</th><th>Цены изменились</th></tr>
    </thead>
    <tbody>
      {% for feed in feeds %}
      <tr>
        <td><strong>{{ feed.name }}</strong></td>
        <td class="numeric" data-label="В каталоге">{{ feed.published_count|number }}</td>
        <td class="numeric" data-label="Черновики">{{ feed.draft_count|number }}</td>
        <td class="nowrap" data-label="Цены изменились">{{ feed.prices_updated_at|date_time }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</section>
{% endif %}
